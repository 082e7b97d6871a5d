import { listMembers } from '@books/replica/queries/members';
import { useLingui } from '@lingui/react/macro';
import { useShopQuery } from '@/shop';
import { useMemberName } from '../documents/use-member-name';
import { FilterChips } from './FilterChips';

interface MemberFilterProps {
  /** A member's id, or undefined for everyone. */
  value: string | undefined;
  onChange: (memberId: string | undefined) => void;
}

/** Renders nothing in a shop of one member. */
export function MemberFilter(props: MemberFilterProps) {
  const { t } = useLingui();
  const members = useShopQuery(listMembers) ?? [];
  const getMemberName = useMemberName();
  if (members.length < 2) return null;
  const options = members.map(({ id }) => ({ value: id, label: getMemberName(id) }));
  return (
    <FilterChips {...props} options={[{ value: undefined, label: t`Everyone` }, ...options]} />
  );
}
