import type { Notification, NotificationKind } from '@dishwasher/domain/notifications/notification-schemas';
import dayjs from 'dayjs';
import type { LucideIcon } from 'lucide-react-native';
import Check from 'lucide-react-native/icons/check';
import CircleX from 'lucide-react-native/icons/circle-x';
import ShieldX from 'lucide-react-native/icons/shield-x';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import Thermometer from 'lucide-react-native/icons/thermometer';
import TimerOff from 'lucide-react-native/icons/timer-off';
import UserPlus from 'lucide-react-native/icons/user-plus';
import Wrench from 'lucide-react-native/icons/wrench';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { joinParts } from '../../format/numbers';
import type { Tone } from '../../ui/colors';
import { ListRow } from '../../ui/list-row';
import { useColors } from '../../ui/theme';
import { RADIUS } from '../../ui/tokens';
import { SEVERITY_APPEARANCES } from '../alarms/severity-appearance';

interface KindAppearance {
  icon: LucideIcon;
  tone: Tone;
  /** Set where the target screen does not repeat the body, such as the reason of a refusal. */
  showsBody?: true;
}

const KIND_APPEARANCES: Record<NotificationKind, KindAppearance> = {
  criticalAlarm: SEVERITY_APPEARANCES.critical,
  warningAlarm: SEVERITY_APPEARANCES.warning,
  infoAlarm: SEVERITY_APPEARANCES.info,
  commandAccepted: { icon: Check, tone: 'success', showsBody: true },
  commandRejected: { icon: CircleX, tone: 'critical', showsBody: true },
  commandExpired: { icon: TimerOff, tone: 'neutral', showsBody: true },
  parametersChanged: { icon: SlidersHorizontal, tone: 'accent', showsBody: true },
  parametersNotChanged: { icon: SlidersHorizontal, tone: 'warning', showsBody: true },
  haccpFailure: { icon: ShieldX, tone: 'critical' },
  invitation: { icon: UserPlus, tone: 'accent' },
  thresholdChange: { icon: Thermometer, tone: 'accent' },
  maintenanceDue: { icon: Wrench, tone: 'warning' },
};

interface NotificationRowProps {
  notification: Notification;
  onPress: () => void;
}

export function NotificationRow({ notification, onPress }: NotificationRowProps): ReactElement {
  const colors = useColors();
  const { kind, title, body, machineNickname, createdAt, readAt } = notification;
  const { icon, tone, showsBody } = KIND_APPEARANCES[kind];
  const isUnread = readAt === null;
  const origin = joinParts(machineNickname, dayjs(createdAt).format('HH:mm'));
  const subtitle = showsBody && body !== null ? `${origin}\n${body}` : origin;
  return (
    <ListRow
      aria-label={`${isUnread ? 'Unread: ' : ''}${title}, ${subtitle}`}
      icon={icon}
      tone={tone}
      title={title}
      subtitle={subtitle}
      trailing={<View style={[styles.unreadDot, isUnread && { backgroundColor: colors.accent }]} />}
      onPress={onPress}
    />
  );
}

const styles = StyleSheet.create({ unreadDot: { width: 10, height: 10, borderRadius: RADIUS.pill } });
