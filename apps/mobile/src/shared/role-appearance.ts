import type { Role } from '@dishwasher/domain/accounts/account-schemas';
import type { LucideIcon } from 'lucide-react-native';
import ChefHat from 'lucide-react-native/icons/chef-hat';
import Wrench from 'lucide-react-native/icons/wrench';

export const ROLE_APPEARANCES: Record<Role, { label: string; description: string; icon: LucideIcon }> = {
  manager: { label: 'Kitchen Manager', description: 'I run a kitchen and its machines', icon: ChefHat },
  service: { label: 'Service User', description: 'I’m a certified technician', icon: Wrench },
};
