import type { ReactNode } from 'react';

import licenses from '@/assets/basemap/licenses.json';
import { AppText } from '@/ui/common/AppText';
import { Card } from '@/ui/common/Card';
import { Screen } from '@/ui/common/Screen';
import { ScreenHeader } from '@/ui/common/ScreenHeader';
import { Section } from '@/ui/common/Section';

export function LicensesScreen(): ReactNode {
  return (
    <Screen>
      <ScreenHeader title="Licenses" />
      {licenses.map(({ title, paragraphs }) => (
        <Section key={title} title={title}>
          <Card>
            <AppText variant="caption" color="secondaryText">
              {paragraphs.join('\n\n')}
            </AppText>
          </Card>
        </Section>
      ))}
    </Screen>
  );
}
