import { useLingui } from '@lingui/react/macro';
import { useShop } from '@/shop';

/** Returns a function that gives a member's name, or their role if they have none. */
export function useMemberName(): (userId: string) => string {
  const { t } = useLingui();
  const { members } = useShop();
  return (userId) => {
    const member = members.find(({ id }) => id === userId);
    if (!member) return '';
    return member.name || (member.role === 'owner' ? t`Owner` : t`Staff member`);
  };
}
