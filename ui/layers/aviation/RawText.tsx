import type { ReactNode } from 'react';

import { createStyleHook, RADIUS } from '@/theme';
import { AppText } from '@/ui/common/AppText';
import { Section } from '@/ui/common/Section';

export function RawText({ title, text }: { title: string; text: string }): ReactNode {
  return (
    <Section title={title}>
      <AppText selectable variant="caption" style={useStyles().text}>
        {text.trim()}
      </AppText>
    </Section>
  );
}

const useStyles = createStyleHook((colors) => ({
  text: { padding: 14, borderRadius: RADIUS.inset, backgroundColor: colors.inset, letterSpacing: 0.3 },
}));
