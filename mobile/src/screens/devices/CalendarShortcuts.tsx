import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { IconTile } from '../../components/IconTile';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { DEVICE_TABS } from '../../navigation/deviceTabs';
import { spacing } from '../../theme';

const SHORTCUT_WIDTH = 68;

/** Opens the tabs of a calendar in a household that has no calendar device. */
export function CalendarShortcuts() {
  const { t } = useTranslation('devices');
  const navigation = useNavigation();
  return (
    <View style={styles.shortcuts}>
      <Text role="heading" variant="groupLabel" color="secondary" centered>
        {t('onYourPhone')}
      </Text>
      <View style={styles.row}>
        {DEVICE_TABS.calendar.map(
          ({ name, icon, overviewRoute }) =>
            overviewRoute && (
              <Touchable
                key={name}
                onPress={() => navigation.navigate(overviewRoute)}
                style={styles.shortcut}
              >
                <IconTile name={icon} />
                <Text variant="footnote" scaling="fixed">
                  {t(`tabs.${name}`)}
                </Text>
              </Touchable>
            ),
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  shortcuts: { gap: spacing.md, marginTop: spacing.xl },
  row: { flexDirection: 'row', justifyContent: 'center' },
  shortcut: { width: SHORTCUT_WIDTH, alignItems: 'center', gap: spacing.xs },
});
