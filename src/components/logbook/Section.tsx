import type {ReactNode} from 'react';
import {StyleSheet} from 'react-native';
import {Card} from '../common/Card';
import {Label} from '../common/Label';

interface SectionProps {
  title: string;
  children: ReactNode;
}

export function Section({title, children}: SectionProps) {
  return (
    <Card style={styles.card}>
      <Label variant="overline" color="accent" role="heading">
        {title}
      </Label>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {gap: 10},
});
