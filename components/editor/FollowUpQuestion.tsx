import { createContext, use, type ReactNode } from 'react';
import { useWatch } from 'react-hook-form';

import type { ProfileFieldName } from '@/components/editor/use-profile-field';
import { parseProfileForm } from '@/engine/profile-form/parse';
import type { ProfileFormValues } from '@/engine/profile-form/values';
import { useRules } from '@/services/rules/queries';

const RelevantQuestionsContext = createContext<string[]>([]);

/** Runs the engine once per change to find the follow-up questions that could change the result. */
export function RelevantQuestionsProvider({ children }: { children: ReactNode }): ReactNode {
  const { pack, today } = useRules();
  const questionPaths = useWatch({
    compute: (values: ProfileFormValues) => parseProfileForm(values, pack, today).questionPaths,
  });
  return <RelevantQuestionsContext value={questionPaths}>{children}</RelevantQuestionsContext>;
}

/** Shows the question `name` while it is relevant, and keeps it once it has an answer. */
export function FollowUpQuestion({
  name,
  children,
}: {
  name: ProfileFieldName;
  children: ReactNode;
}): ReactNode {
  const answer = useWatch<ProfileFormValues>({ name });
  const isRelevant = use(RelevantQuestionsContext).includes(name);
  return isRelevant || (answer !== null && answer !== '') ? children : null;
}
