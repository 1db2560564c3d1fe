import type { ReactNode } from 'react';

import { ScreenBody } from '@/components/common/ScreenBody';
import { StackHeader } from '@/components/common/StackHeader';

export function StackScreen({ title, children }: { title: string; children: ReactNode }): ReactNode {
  return (
    <>
      <StackHeader title={title} />
      <ScreenBody>{children}</ScreenBody>
    </>
  );
}
