import { memo, type ReactNode } from 'react';

import { Card } from '@/components/common/Card';
import { MenuRow } from '@/components/common/MenuRow';
import { TOOLS, type ToolName } from '@/constants/tools';
import { useTranslate } from '@/hooks/use-translate';
import { openTool } from '@/lib/navigation';

export const ToolMenu = memo(function ToolMenu({ names }: { names: ToolName[] }): ReactNode {
  const t = useTranslate();
  return (
    <Card>
      {names.map((name) => (
        <MenuRow
          key={name}
          icon={TOOLS[name].icon}
          tone={TOOLS[name].tone}
          label={t(`tool.${name}.title`)}
          caption={t(`tool.${name}.caption`)}
          onPress={() => openTool(name)}
        />
      ))}
    </Card>
  );
});
