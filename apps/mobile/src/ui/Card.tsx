import { Children, Fragment, isValidElement } from 'react';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Column, Divider, Row } from './layout';
import type { StackProps } from './layout';
import { Text } from './Text';
import { useBackgroundStyles } from './theme';
import { RADIUS, SPACE } from './tokens';
import type { ColorName } from './tokens';

export function Card({ color = 'surface', style, ...props }: StackProps & { color?: ColorName }) {
  const background = useBackgroundStyles()[color];
  return <Column padding="lg" {...props} style={[styles.card, background, style]} />;
}

/** A card of a few ListRows, with dividers between them. Long lists use RecordList. */
export function RowCard({ children }: { children: ReactNode }) {
  return (
    <Card padding="none" gap="none">
      {Children.toArray(children)
        .filter(isValidElement)
        .map((row, index) => (
          <Fragment key={row.key}>
            {index > 0 && <Divider />}
            {row}
          </Fragment>
        ))}
    </Card>
  );
}

export function Section({
  title,
  action,
  children,
}: {
  title: string;
  action?: ReactNode;
  children?: ReactNode;
}) {
  return (
    <Column gap="sm">
      <Row style={styles.sectionHeading}>
        <Text role="heading" variant="heading" fill>
          {title}
        </Text>
        {action}
      </Row>
      {children}
    </Column>
  );
}

const styles = StyleSheet.create({
  card: { borderRadius: RADIUS.lg, overflow: 'hidden' },
  sectionHeading: { paddingLeft: SPACE.xs, marginTop: SPACE.xs },
});
