import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/common/Card';
import { DeferredContent } from '@/components/common/DeferredContent';
import { FigureTable } from '@/components/common/FigureTable';
import { PageTitle } from '@/components/common/PageTitle';
import { Typography } from '@/components/common/Typography';
import { spacing } from '@/constants/theme';
import type { PrintablePage } from '@/lib/print/page';

/** Shows a printable page, which is always Korean, at a size that is readable on a phone. */
export function PagePreview({ page }: { page: PrintablePage }): ReactNode {
  return (
    <View accessibilityLanguage="ko" style={styles.page}>
      <View>
        <PageTitle>{page.title}</PageTitle>
        <Typography color="secondary">{page.subtitle}</Typography>
      </View>
      {page.sections.map(({ heading, text, figures = [], items = [] }, sectionIndex) => (
        <DeferredContent key={heading} isOnScreen={sectionIndex === 0}>
          <Card title={heading}>
            {text !== undefined && <Typography>{text}</Typography>}
            <FigureTable figures={figures} />
            {items.map((item, index) => (
              <View key={index} accessible>
                {item.text !== '' && <Typography>{item.text}</Typography>}
                <Typography variant="caption">{item.note}</Typography>
              </View>
            ))}
          </Card>
        </DeferredContent>
      ))}
      <Typography variant="caption">{page.footer}</Typography>
    </View>
  );
}

const styles = StyleSheet.create({
  page: { gap: spacing.md },
});
