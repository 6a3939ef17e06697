import { useMemo, useState } from 'react';
import type { Member } from '../../domain/teams';
import { foldText } from '../../domain/text';

export const MEMBER_FILTERS = ['active', 'rep', 'manager', 'admin', 'inactive'] as const;
type MemberFilter = (typeof MEMBER_FILTERS)[number];

interface MemberSearch {
  searchText: string;
  setSearchText(text: string): void;
  filter: MemberFilter;
  setFilter(filter: MemberFilter): void;
  /** Returns the members that match `searchText` and `filter`. */
  getMatches(filter: MemberFilter): Member[];
}

function isInFilter({ active, role }: Member, filter: MemberFilter): boolean {
  if (!active) return filter === 'inactive';
  return filter === 'active' || filter === role;
}

/** Searches the names and email addresses of `members`, ignoring case and accents. */
export function useMemberSearch(members: readonly Member[] | undefined): MemberSearch {
  const [searchText, setSearchText] = useState('');
  const [filter, setFilter] = useState<MemberFilter>('active');
  const searchIndex = useMemo(
    () =>
      (members ?? []).map((member) => ({
        member,
        text: foldText(`${member.name} ${member.email}`),
      })),
    [members],
  );
  const searchTerms = foldText(searchText).split(' ');
  const matches = searchIndex
    .filter(({ text }) => searchTerms.every((term) => text.includes(term)))
    .map(({ member }) => member);
  return {
    searchText,
    setSearchText,
    filter,
    setFilter,
    getMatches: (memberFilter) => matches.filter((member) => isInFilter(member, memberFilter)),
  };
}
