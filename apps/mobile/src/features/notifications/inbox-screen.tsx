import { notificationEndpoints } from '@dishwasher/domain/notifications/notification-endpoints';
import Bell from 'lucide-react-native/icons/bell';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useApiMutation } from '../../api/use-api-mutation';
import { formatDay } from '../../format/times';
import { PagedList } from '../../shared/paged-list';
import { QueryView } from '../../shared/query-view';
import { useClock } from '../../shared/use-clock';
import { useShowError } from '../../shared/use-show-error';
import { WriteButton } from '../../shared/write-button';
import { EmptyState } from '../../ui/empty-state';
import { ListGroupItem } from '../../ui/list-group';
import { Screen } from '../../ui/screen';
import { LargeHeader } from '../../ui/screen-header';
import { ScrollContent } from '../../ui/scroll-content';
import { SectionHeader } from '../../ui/section-header';
import { SkeletonBlock, SkeletonRows } from '../../ui/skeleton';
import { SPACING } from '../../ui/tokens';
import { buildInboxItems, getPhoneDay, type InboxItem } from './inbox-items';
import { useNotificationsQuery, useUnreadCount } from './notification-queries';
import { NotificationRow } from './notification-row';
import { PushDeniedNotice } from './push-denied-notice';
import { useOpenNotification } from './use-open-notification';

const SKELETON = (
  <>
    <SkeletonBlock height={16} width={64} />
    <SkeletonRows rowCount={5} />
  </>
);

export function InboxScreen(): ReactElement {
  const query = useNotificationsQuery();
  const unreadCount = useUnreadCount();
  const today = useClock(getPhoneDay);
  const openNotification = useOpenNotification();

  function renderItem({ item, index }: { item: InboxItem; index: number }): ReactElement {
    if (item.type === 'day') {
      return (
        <View style={index === 0 && styles.firstHeader}>
          <SectionHeader title={formatDay(item.day, today)} isListItem={index > 0} />
        </View>
      );
    }
    const { notification, isFirst, isLast } = item;
    return (
      <ListGroupItem isFirst={isFirst} isLast={isLast}>
        <NotificationRow
          notification={notification}
          onPress={() => openNotification(notification.id, notification)}
        />
      </ListGroupItem>
    );
  }

  return (
    <Screen>
      <LargeHeader title="Inbox" trailing={unreadCount > 0 && <MarkAllReadButton />} />
      <QueryView query={query} skeleton={SKELETON}>
        {(notifications) =>
          notifications.length === 0 ? (
            <ScrollContent onRefresh={query.refetch}>
              <PushDeniedNotice />
              <EmptyState
                icon={Bell}
                title="No messages yet"
                message="Alarms, results and reminders from your machines will appear here."
              />
            </ScrollContent>
          ) : (
            <PagedList
              query={query}
              data={buildInboxItems(notifications)}
              keyExtractor={({ key }) => key}
              getItemType={({ type }) => type}
              renderItem={renderItem}
              ListHeaderComponent={PushDeniedNotice}
            />
          )
        }
      </QueryView>
    </Screen>
  );
}

function MarkAllReadButton(): ReactElement {
  const showError = useShowError();
  const { mutate: markRead, isPending } = useApiMutation(notificationEndpoints.markNotificationsRead, {
    invalidates: ['notifications'],
    onError: showError,
  });
  return (
    <WriteButton
      purpose="mark messages as read"
      label="Mark all read"
      variant="plain"
      size="medium"
      isLoading={isPending}
      onPress={() => markRead({ body: {} })}
    />
  );
}

const styles = StyleSheet.create({ firstHeader: { paddingBottom: SPACING.sm } });
