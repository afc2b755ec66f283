import { formatDuration } from '@alcove/shared/contract/videos';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Icon, type IconName } from '../../components/Icon';
import { IconButton } from '../../components/IconButton';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { colors, radii, sizes, spacing, typography, type ColorName } from '../../theme';

export interface CardState {
  icon: IconName;
  color: ColorName;
  text: string;
}

interface VideoCardProps {
  title: string;
  detail: string;
  state: CardState;
  durationSec: number | null;
  /** An image that fills the thumbnail. */
  poster: ReactNode;
  onPreview?: () => void;
  removal: { icon: IconName; label: string; onPress: () => void };
  /** A progress bar, or the card's main action. */
  children?: ReactNode;
}

function StateLabel({ icon, color, text }: CardState) {
  return (
    <View style={styles.state}>
      <Icon name={icon} color={color} size={sizes.smallIcon} />
      <Text variant="hint" color={color} style={styles.labels}>
        {text}
      </Text>
    </View>
  );
}

/** The layout that an upload and the video that it becomes share. */
export function VideoCard({
  title,
  detail,
  state,
  durationSec,
  poster,
  onPreview,
  removal,
  children,
}: VideoCardProps) {
  const { t } = useTranslation('videos');
  const isFailure = state.color === 'danger';
  return (
    <View role="group" aria-label={title} style={styles.card}>
      <View style={styles.summary}>
        <View style={styles.thumbnail}>
          <Icon name="film-outline" color="secondary" size={sizes.largeIcon} />
          {onPreview ? (
            <Touchable
              aria-label={t('preview')}
              onPress={onPreview}
              style={StyleSheet.absoluteFill}
            >
              {poster}
            </Touchable>
          ) : (
            poster
          )}
          {durationSec !== null && (
            <View style={styles.duration}>
              {onPreview && <Icon name="play" size={typography.footnote.fontSize} />}
              <Text variant="blockTitle" scaling="fixed">
                {formatDuration(durationSec)}
              </Text>
            </View>
          )}
        </View>
        <View style={styles.labels}>
          <View style={styles.heading}>
            <View style={styles.labels}>
              <Text variant="bodyStrong" numberOfLines={2}>
                {title}
              </Text>
              <Text variant="hint" color="secondary">
                {detail}
              </Text>
            </View>
            <IconButton color="secondary" style={styles.removal} {...removal} />
          </View>
          {!isFailure && <StateLabel {...state} />}
        </View>
      </View>
      {/* A failure's reason is a sentence or two, and needs the card's full width. */}
      {isFailure && <StateLabel {...state} />}
      {children}
    </View>
  );
}

const CARD_GAP = spacing.sm + spacing.xs;

const styles = StyleSheet.create({
  card: {
    gap: CARD_GAP,
    marginBottom: CARD_GAP,
    padding: CARD_GAP,
    borderRadius: radii.lg,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  summary: { flexDirection: 'row', alignItems: 'flex-start', gap: CARD_GAP },
  thumbnail: {
    width: '38%',
    aspectRatio: 3 / 2,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.sm,
    backgroundColor: colors.raised,
    overflow: 'hidden',
  },
  duration: {
    position: 'absolute',
    right: spacing.xs,
    bottom: spacing.xs,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xxs,
    paddingHorizontal: spacing.xs,
    paddingVertical: spacing.xxs,
    borderRadius: radii.xs,
    backgroundColor: colors.scrim,
    pointerEvents: 'none',
  },
  heading: { flexDirection: 'row', alignItems: 'flex-start' },
  labels: { flex: 1, gap: spacing.xxs },
  removal: { marginTop: -spacing.sm, marginRight: -CARD_GAP },
  state: { flexDirection: 'row', gap: spacing.xs, marginTop: spacing.xs },
});
