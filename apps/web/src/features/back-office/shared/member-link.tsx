import type { User } from '@guide/core/accounts';
import { Anchor } from '@mantine/core';
import { Link } from 'react-router';
import { EmailText } from './email-text';

export function MemberLink({ member }: { member: Pick<User, 'id' | 'email'> }) {
  return (
    <Anchor
      component={Link}
      to={`/back-office/members?memberId=${member.id}`}
      display="inline-block"
      inherit
      underline="always"
    >
      <EmailText email={member.email} />
    </Anchor>
  );
}
