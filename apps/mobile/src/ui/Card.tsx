import { Children, Fragment, isValidElement } from 'react';
import type { ReactNode } from 'react';
import { Column, Divider, Row } from './layout';
import type { StackProps } from './layout';
import { Text } from './Text';
import { useTheme } from './theme';
import { RADIUS, SPACE } from './tokens';
import type { ColorName } from './tokens';

export function Card({ color = 'surface', style, ...props }: StackProps & { color?: ColorName }) {
  const backgroundColor = useTheme().colors[color];
  return (
    <Column
      padding="lg"
      {...props}
      style={[{ backgroundColor, borderRadius: RADIUS.lg, overflow: 'hidden' }, style]}
    />
  );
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
      <Row style={{ paddingLeft: SPACE.xs, marginTop: SPACE.xs }}>
        <Text role="heading" variant="heading" fill>
          {title}
        </Text>
        {action}
      </Row>
      {children}
    </Column>
  );
}
