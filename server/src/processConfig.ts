import { config as loadEnvFile } from 'dotenv';
import { loadConfig, type Config } from './config';

/** Reads the environment and `.env`. Invalid settings are printed and end the process. */
export function loadProcessConfig(): Config {
  loadEnvFile({ quiet: true });
  try {
    return loadConfig(process.env);
  } catch (error) {
    console.error((error as Error).message);
    process.exit(1);
  }
}
