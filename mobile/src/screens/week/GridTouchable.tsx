import { Touchable, type TouchableProps } from '../../components/Touchable';

let isPressSuppressed = false;

/** Releasing a mouse after a swipe or drag also clicks what is under it. This drops that click. */
export function suppressTrailingPress(): void {
  isPressSuppressed = true;
  setTimeout(() => (isPressSuppressed = false));
}

/** A control that swipes and drags can start on. */
export function GridTouchable({ onPress, ...props }: TouchableProps) {
  return (
    <Touchable
      onPress={(event) => {
        if (!isPressSuppressed) onPress?.(event);
      }}
      {...props}
    />
  );
}
