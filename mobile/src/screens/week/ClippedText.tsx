import { StyleSheet } from 'react-native';
import { Text } from '../../components/Text';

/** Wider than any title, so that the platform never breaks a line or adds an ellipsis. */
const UNWRAPPED_WIDTH = 2000;

interface ClippedTextProps {
  variant: 'blockTitle' | 'blockTitleCompact';
  color: string;
  children: string;
}

/** Text that runs past the edge of its parent, which must hide its overflow. */
export function ClippedText({ color, ...props }: ClippedTextProps) {
  return <Text scaling="fixed" style={[styles.text, { color }]} {...props} />;
}

const styles = StyleSheet.create({ text: { width: UNWRAPPED_WIDTH, textAlign: 'left' } });
