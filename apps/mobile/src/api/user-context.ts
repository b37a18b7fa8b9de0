import type { User } from '@dishwasher/domain/accounts/account-schemas';
import { createContext, use } from 'react';

export const UserContext = createContext<User | null>(null);

export function useUser(): User {
  const user = use(UserContext);
  if (user === null) throw new Error('useUser was called outside the signed-in layout');
  return user;
}
