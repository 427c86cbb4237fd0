import { StyleSheet } from 'react-native';
import { space } from '@/styles/tokens';
import { Text } from './Text';

type ListHeadingProps = { title: string };

/** Names a list that follows other cards, in line with their titles. */
export function ListHeading({ title }: ListHeadingProps) {
  return (
    <Text
      variant="section"
      role="heading"
      aria-level={2}
      style={styles.heading}
    >
      {title}
    </Text>
  );
}

const styles = StyleSheet.create({
  heading: { marginTop: space.md, paddingHorizontal: space.lg },
});
