import type { DevServerOptions } from '../server/devServer';

/** A switch that the workbench shows as a menu. */
export interface Control {
  label: string;
  /** What to type into the app to reach the stand-in. */
  hint?: string;
  options: readonly string[];
  getValue(): string | Promise<string>;
  setValue(value: string): void | Promise<void>;
}

/** A running local substitute for an outside service. */
export interface StandIn {
  /** Points the server at this stand-in. */
  serverOptions: DevServerOptions;
  controls: Control[];
  close(): Promise<void>;
}
