import { Text } from 'react-native-paper';
import { describeTagProblem } from '../../../api/messages/editorMessages';
import { findTagProblem, isTracedTag, type TracedParam } from '../../../api/url/traceParams';
import { Notice } from '../../../components/Notice';
import { PagedList } from '../../../components/PagedList';

type Props = { params: TracedParam[]; isTraceComplete: boolean };

/** Answers whether the link's campaign tags reach its destination. */
export function TagArrivalNotice({ params, isTraceComplete }: Props) {
  const tags = params.filter(isTracedTag);
  const problems = tags.flatMap((tag) => findTagProblem(tag) ?? []);

  if (tags.length === 0) {
    return null;
  }
  if (problems.length > 0) {
    return (
      <Notice tone="caution" title="Not all campaign tags arrive">
        <PagedList
          items={problems}
          renderItem={(problem, index) => (
            <Text key={index} variant="bodyMedium">
              {describeTagProblem(problem)}
            </Text>
          )}
        />
      </Notice>
    );
  }
  return isTraceComplete ? (
    <Notice tone="success" title="All campaign tags arrive" />
  ) : (
    <Notice
      tone="neutral"
      title="Can't tell if the tags arrive"
      message="None was lost so far, but the check did not reach a working page."
    />
  );
}
