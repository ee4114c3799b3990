import type { LucideIcon } from 'lucide-react-native';
import ArrowRightLeft from 'lucide-react-native/icons/arrow-right-left';
import Check from 'lucide-react-native/icons/check';
import Crosshair from 'lucide-react-native/icons/crosshair';
import Eye from 'lucide-react-native/icons/eye';
import ListOrdered from 'lucide-react-native/icons/list-ordered';
import Pointer from 'lucide-react-native/icons/pointer';
import Ruler from 'lucide-react-native/icons/ruler';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { MissReason } from '@/strokes/get-miss-reason';
import { isHintVisible, type TraceSession } from '@/strokes/trace-session';
import { Icon } from '@/ui/icon';
import { Text } from '@/ui/text';
import { useAnnouncement } from '@/ui/use-announcement';

const MISS_ICONS: Record<MissReason, LucideIcon> = {
  reversed: ArrowRightLeft,
  wrongOrder: ListOrdered,
  tooShort: Ruler,
  offTarget: Crosshair,
};
const BACKGROUND_CLASSES = {
  textMuted: 'bg-surfaceMuted',
  success: 'bg-surface',
  accent: 'bg-accentMuted',
} as const;

interface Feedback {
  icon: LucideIcon;
  tone: keyof typeof BACKGROUND_CLASSES;
  message: string;
  advice?: string;
}

interface TraceFeedbackProps {
  session: TraceSession;
  isWatching: boolean;
}

function useFeedback({ session, isWatching }: TraceFeedbackProps): Feedback {
  const { t } = useTranslation('strokeOrder');
  const { strokeIndex, missCounts, lastMissReason } = session;
  const number = strokeIndex + 1;
  if (isWatching) return { icon: Eye, tone: 'textMuted', message: t('trace.watching') };
  if (lastMissReason) {
    return {
      icon: MISS_ICONS[lastMissReason],
      tone: 'accent',
      message: t(`miss.${lastMissReason}.reason`),
      advice: isHintVisible(session) ? t('trace.hint') : t(`miss.${lastMissReason}.advice`),
    };
  }
  if (strokeIndex === 0) return { icon: Pointer, tone: 'textMuted', message: t('trace.start') };
  // A stroke with misses may have been skipped, so it gets no success message.
  return missCounts[strokeIndex - 1] === 0
    ? { icon: Check, tone: 'success', message: t('trace.matched', { number }) }
    : { icon: Pointer, tone: 'textMuted', message: t('trace.continue', { number }) };
}

/** Says what to do next, or why the last stroke missed. */
export function TraceFeedback(props: TraceFeedbackProps): ReactElement {
  const { icon, tone, message, advice } = useFeedback(props);
  useAnnouncement(message);
  return (
    <View
      role="status"
      aria-live="polite"
      className={`min-h-14 flex-row items-center justify-center gap-2.5 rounded-xl px-3 ${BACKGROUND_CLASSES[tone]}`}
    >
      <Icon icon={icon} tone={tone} />
      <View className="shrink">
        <Text tone={tone} isBold={tone !== 'textMuted'}>
          {message}
        </Text>
        {advice !== undefined && (
          <Text size="caption" tone={tone}>
            {advice}
          </Text>
        )}
      </View>
    </View>
  );
}
