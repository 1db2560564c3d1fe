import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '@/components/common/Card';
import { MenuRow } from '@/components/common/MenuRow';
import { TOOLS, type ToolName } from '@/constants/tools';
import { openTool } from '@/lib/navigation';

export function ToolMenu({ names }: { names: ToolName[] }): ReactNode {
  const { t } = useTranslation();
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
}
