import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, View } from 'react-native';

import { TodayPageRow } from './TodayPageRow';
import { AppText } from '../../components/AppText';
import { Divider } from '../../components/Divider';
import { TextButton } from '../../components/TextButton';
import type { PageCard } from '../../domain/schedule/pageCards';
import { useRootNavigation } from '../../navigation/routes';
import { useAppSelector } from '../../store/hooks';
import { selectIsTodayPaused, selectTodayCards } from '../../store/plan/selectors';
import { spacing } from '../../theme/tokens';
import { PausedEmptyState } from '../routines/PausedEmptyState';
import { TodayMenu } from '../routines/TodayMenu';

export function TodayPageList() {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  const cards = useAppSelector(selectTodayCards);
  const isPaused = useAppSelector(selectIsTodayPaused);
  return (
    <>
      <View style={styles.header}>
        <AppText
          role="heading"
          variant="bodyBold"
          numberOfLines={1}
          adjustsFontSizeToFit
          style={styles.title}
        >
          {t('today.listTitle')}
        </AppText>
        <TextButton
          icon="add"
          label={t('today.extraPage.title')}
          color="textMuted"
          onPress={() => navigation.navigate('ExtraPage')}
        />
        <TodayMenu />
      </View>
      {isPaused && cards.length === 0 ? (
        <PausedEmptyState />
      ) : (
        <FlatList
          data={cards}
          keyExtractor={(card) => String(card.page)}
          renderItem={renderCard}
          ItemSeparatorComponent={Divider}
          ListEmptyComponent={
            <AppText color="textMuted" isCentered style={styles.emptyText}>
              {t('today.noPages')}
            </AppText>
          }
          initialNumToRender={7}
          windowSize={3}
          contentContainerStyle={styles.list}
        />
      )}
    </>
  );
}

const renderCard = ({ item }: { item: PageCard }) => <TodayPageRow {...item} />;

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingStart: spacing.gutter,
    paddingEnd: spacing.sm,
    paddingTop: 6,
  },
  title: { flex: 1 },
  list: { paddingHorizontal: spacing.gutter },
  emptyText: { padding: spacing.xl },
});
