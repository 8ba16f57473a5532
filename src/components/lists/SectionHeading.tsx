import { StyleSheet } from 'react-native';
import { space } from '../../theme/tokens';
import { Inline } from '../layout';
import { Text } from '../Text';

export function SectionHeading({ title, total }: { title: string; total?: string }) {
  return (
    <Inline spread style={styles.heading}>
      <Text variant="overline" color="quiet" role="heading" numberOfLines={2} style={styles.title}>
        {title}
      </Text>
      {total ? (
        <Text variant="strong" isFigure>
          {total}
        </Text>
      ) : null}
    </Inline>
  );
}

const styles = StyleSheet.create({
  heading: { paddingTop: space.xs },
  title: { flexShrink: 1 },
});
