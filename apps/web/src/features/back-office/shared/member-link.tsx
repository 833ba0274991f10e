import type { User } from '@guide/core/accounts';
import { Anchor } from '@mantine/core';
import { Link } from 'react-router';

export function MemberLink({ member }: { member: Pick<User, 'id' | 'email'> }) {
  return (
    <Anchor
      component={Link}
      to={`/back-office/members?memberId=${member.id}`}
      inherit
      underline="always"
    >
      {member.email}
    </Anchor>
  );
}
