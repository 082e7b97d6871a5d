import { Image } from 'react-native';
import { Column, createStylesHook, RADIUS, Row, SPACE, Text, useIsWide } from '@/ui';
import appIcon from '../../../assets/icon-foreground.png';
import { FieldsIllustration } from './FieldsIllustration';

export function WelcomeBanner({ title, message }: { title: string; message: string }) {
  const styles = useStyles();
  const isWide = useIsWide();
  return (
    <>
      <Column justify="center" align={isWide ? 'center' : undefined} style={styles.heading}>
        <Row>
          <Image aria-hidden source={appIcon} style={styles.icon} />
          <Text role="heading" variant={isWide ? 'display' : 'figure'} tone="onHero">
            {title}
          </Text>
        </Row>
        <Text tone="onHeroMuted">{message}</Text>
      </Column>
      <FieldsIllustration />
    </>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  heading: { flexGrow: 1, paddingHorizontal: SPACE.xl, paddingTop: SPACE.xl },
  icon: { width: 56, height: 56, borderRadius: RADIUS.lg, backgroundColor: colors.heroSoft },
}));
