import { DarkTheme, useNavigation, type Theme } from '@react-navigation/native';
import {
  createNativeStackNavigator,
  type NativeStackNavigationOptions,
} from '@react-navigation/native-stack';
import { useTranslation } from 'react-i18next';
import { IconButton } from '../components/IconButton';
import { colors, fonts, sizes, typography } from '../theme';
import type { RootStackParamList } from './types';

export const Stack = createNativeStackNavigator<RootStackParamList>();

export const NAVIGATION_THEME: Theme = {
  dark: true,
  colors: {
    ...DarkTheme.colors,
    primary: colors.accent,
    background: colors.page,
    card: colors.page,
    text: colors.text,
    border: colors.border,
  },
  fonts: {
    regular: { fontFamily: fonts.regular, fontWeight: 'normal' },
    medium: { fontFamily: fonts.semibold, fontWeight: 'normal' },
    bold: { fontFamily: fonts.semibold, fontWeight: 'normal' },
    heavy: { fontFamily: fonts.bold, fontWeight: 'normal' },
  },
};

function DismissButton({ kind }: { kind: 'back' | 'close' }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const icon = kind === 'back' ? 'chevron-back' : 'close';
  return (
    <IconButton
      icon={icon}
      iconSize={sizes.largeIcon}
      label={t(kind)}
      onPress={() => navigation.goBack()}
    />
  );
}

export const HEADER_OPTIONS = {
  headerShadowVisible: false,
  headerTitleAlign: 'center',
  headerTitleStyle: typography.heading,
  headerLeft: () => <DismissButton kind="back" />,
} as const;

export const STACK_OPTIONS: NativeStackNavigationOptions = {
  ...HEADER_OPTIONS,
  headerLeft: ({ canGoBack }) => (canGoBack ? <DismissButton kind="back" /> : null),
};

export const MODAL_OPTIONS: NativeStackNavigationOptions = {
  presentation: 'modal',
  headerLeft: () => <DismissButton kind="close" />,
};
