import type { ReactNode } from 'react';

import { Typography } from '@/components/common/Typography';

export function PageTitle({ children }: { children: string }): ReactNode {
  return (
    <Typography role="heading" aria-level={2} variant="title">
      {children}
    </Typography>
  );
}
