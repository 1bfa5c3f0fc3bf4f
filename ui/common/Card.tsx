import { Children, Fragment, isValidElement, type PropsWithChildren, type ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { createStyleHook, GUTTER, RADIUS, SHADOWS } from '@/theme';

export function Card({ style, ...props }: ViewProps): ReactNode {
  return <View {...props} style={[useStyles().card, style]} />;
}

export function Divider(): ReactNode {
  return <View style={useStyles().divider} />;
}

/** Puts a hairline between its children. */
export function DividedList({ children }: PropsWithChildren): ReactNode {
  return Children.toArray(children).map((child, index) => (
    <Fragment key={isValidElement(child) ? child.key : index}>
      {index > 0 && <Divider />}
      {child}
    </Fragment>
  ));
}

/** A card of rows. */
export function ListCard({ children }: PropsWithChildren): ReactNode {
  return (
    <Card style={useStyles().listCard}>
      <DividedList>{children}</DividedList>
    </Card>
  );
}

const useStyles = createStyleHook((colors) => ({
  card: { backgroundColor: colors.card, borderRadius: RADIUS.card, padding: GUTTER, boxShadow: SHADOWS.card },
  listCard: { paddingVertical: 4 },
  divider: { height: StyleSheet.hairlineWidth, backgroundColor: colors.hairline },
}));
