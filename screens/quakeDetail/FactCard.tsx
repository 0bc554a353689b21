import { Divider } from '@rneui/themed';
import { Fragment } from 'react';
import { View } from 'react-native';

import { AppText } from '@components/ui/AppText';
import { Card } from '@components/ui/Card';
import type { Fact } from '@lib/insights/quakeFacts';

import { detailStyles } from './styles';

export function FactCard({ title, facts }: { title: string; facts: Fact[] }) {
  if (facts.length === 0) return null;
  return (
    <Card title={title}>
      {facts.map(({ label, value, note, isMonospace }, index) => (
        <Fragment key={label}>
          {index > 0 && <Divider />}
          <View accessible style={detailStyles.fact}>
            <View style={detailStyles.spreadRow}>
              <AppText variant="secondary">{label}</AppText>
              <AppText variant={isMonospace ? 'mono' : 'label'} selectable>
                {value}
              </AppText>
            </View>
            {note !== undefined && (
              <AppText variant="caption" tone="muted">
                {note}
              </AppText>
            )}
          </View>
        </Fragment>
      ))}
    </Card>
  );
}
