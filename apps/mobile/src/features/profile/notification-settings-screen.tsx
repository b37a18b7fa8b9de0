import type { Role } from '@dishwasher/domain/accounts/account-schemas';
import type { NotificationTemplate } from '@dishwasher/domain/notifications/notification-schemas';
import type { LucideIcon } from 'lucide-react-native';
import BellOff from 'lucide-react-native/icons/bell-off';
import Check from 'lucide-react-native/icons/check';
import OctagonAlert from 'lucide-react-native/icons/octagon-alert';
import ShieldX from 'lucide-react-native/icons/shield-x';
import Thermometer from 'lucide-react-native/icons/thermometer';
import UserPlus from 'lucide-react-native/icons/user-plus';
import Wrench from 'lucide-react-native/icons/wrench';
import type { ReactElement } from 'react';
import { useUser } from '../../api/user-context';
import { ListGroup } from '../../ui/list-group';
import { Notice } from '../../ui/notice';
import { Screen } from '../../ui/screen';
import { ScreenHeader } from '../../ui/screen-header';
import { ScrollContent } from '../../ui/scroll-content';
import { SectionHeader } from '../../ui/section-header';
import { SwitchRow } from '../../ui/switch-row';
import { Text } from '../../ui/text';
import { useIsCompact } from '../../ui/theme';
import { PushDeniedNotice } from '../notifications/push-denied-notice';
import { usePushPermission } from '../notifications/push-permission';
import { ProfileConnectionBanner } from './profile-connection-banner';
import { usePreferences } from './use-preferences';

interface TemplateOption {
  template: NotificationTemplate;
  icon: LucideIcon;
  title: string;
  subtitle: string;
  /** Set if only one role receives the template. */
  role?: Role;
}

const TEMPLATE_OPTIONS: TemplateOption[] = [
  { template: 'alarm', icon: OctagonAlert, title: 'Alarms', subtitle: 'Warnings and critical faults' },
  {
    template: 'haccpFailure',
    icon: ShieldX,
    title: 'Failed cycles',
    subtitle: 'A cycle fails HACCP',
    role: 'manager',
  },
  { template: 'commandResult', icon: Check, title: 'Results', subtitle: 'A machine answers a request' },
  { template: 'maintenanceDue', icon: Wrench, title: 'Maintenance', subtitle: 'Maintenance falls due' },
  {
    template: 'thresholdChange',
    icon: Thermometer,
    title: 'HACCP limits',
    subtitle: 'A technician changes them',
    role: 'manager',
  },
  {
    template: 'invitation',
    icon: UserPlus,
    title: 'Invitations',
    subtitle: 'A kitchen invites you',
    role: 'service',
  },
];

export function NotificationSettingsScreen(): ReactElement {
  const { role } = useUser();
  const isCompact = useIsCompact();
  const { status, requestPermission } = usePushPermission();
  const [{ disabledPushTemplates }, changePreferences] = usePreferences();
  const options = TEMPLATE_OPTIONS.filter((option) => option.role === undefined || option.role === role);

  function setTemplateEnabled(template: NotificationTemplate, isEnabled: boolean): void {
    const otherTemplates = disabledPushTemplates.filter((disabledTemplate) => disabledTemplate !== template);
    changePreferences({ disabledPushTemplates: isEnabled ? otherTemplates : [...otherTemplates, template] });
  }

  return (
    <Screen>
      <ScreenHeader title="Notifications" />
      <ProfileConnectionBanner />
      <ScrollContent>
        <PushDeniedNotice />
        {status === 'undetermined' && (
          <Notice
            tone="accent"
            icon={BellOff}
            title="Notifications aren’t on yet"
            message="Allow them to hear of a fault while the app is closed."
            action={{ label: 'Turn on', onPress: () => void requestPermission() }}
          />
        )}
        <SectionHeader title="Notify me about" />
        <ListGroup>
          {options.map(({ template, icon, title, subtitle }) => (
            <SwitchRow
              key={template}
              icon={isCompact ? undefined : icon}
              title={title}
              subtitle={subtitle}
              value={!disabledPushTemplates.includes(template)}
              onChange={(isEnabled) => setTemplateEnabled(template, isEnabled)}
            />
          ))}
        </ListGroup>
        <Text variant="secondary" color="textMuted" align="center">
          Your inbox always gets every message.
        </Text>
      </ScrollContent>
    </Screen>
  );
}
