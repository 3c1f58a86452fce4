import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { ClubRole } from '../../api/generated';
import { Tag } from '../../components/Tag';

/** An ordinary member has no tag. */
export function RoleTag({ role }: { role: ClubRole }): ReactElement | null {
  const { t } = useTranslation();
  return role === 'member' ? null : <Tag tone="accent" label={t(`clubs.roles.${role}`)} />;
}
