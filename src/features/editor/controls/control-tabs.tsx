import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';

import { Text } from '@/ui/text';
import { Touchable } from '@/ui/touchable';

import { ControlSection } from './control-section';
import { listSections, type SectionId } from './list-sections';
import type { ControlsProps } from './section-props';

interface TabProps {
  label: string;
  isSelected: boolean;
  onPress: () => void;
}

function Tab({ label, isSelected, onPress }: TabProps): ReactElement {
  return (
    <Touchable
      role="tab"
      aria-selected={isSelected}
      label={label}
      onPress={onPress}
      className="min-h-11 min-w-11 flex-auto items-center justify-center"
    >
      <Text
        tone={isSelected ? 'text' : 'textMuted'}
        isBold={isSelected}
        numberOfLines={1}
        adjustsFontSizeToFit
      >
        {label}
      </Text>
      {isSelected && <View className="absolute bottom-0 h-0.5 w-11 rounded-full bg-accent" />}
    </Touchable>
  );
}

/** One section at a time, in a panel of constant height so that the preview never moves. */
export function ControlTabs({ sheet, onChange }: ControlsProps): ReactElement {
  const { t } = useTranslation('editor');
  const sectionIds = listSections(sheet);
  const [selectedId, setSelectedId] = useState<SectionId>(
    sectionIds.includes('problems') ? 'problems' : 'grid',
  );
  return (
    <View className="bg-surface">
      <View className="w-full max-w-content self-center">
        <View role="tablist" className="mx-2 flex-row border-b border-border min-[380px]:mx-4">
          {sectionIds.map((sectionId) => (
            <Tab
              key={sectionId}
              label={t(`section.${sectionId}`)}
              isSelected={sectionId === selectedId}
              onPress={() => setSelectedId(sectionId)}
            />
          ))}
        </View>
        <ScrollView
          key={selectedId}
          alwaysBounceVertical={false}
          className="h-[184px] grow-0"
          contentContainerClassName="px-4 pb-1 pt-2.5"
        >
          <ControlSection sectionId={selectedId} sheet={sheet} onChange={onChange} />
        </ScrollView>
      </View>
    </View>
  );
}
