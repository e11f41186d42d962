import { Badge } from './Badge';

type Props = { statusCode: number; statusText: string };

export function StatusCodeBadge({ statusCode, statusText }: Props) {
  const label = `${statusCode} ${statusText}`.trim();
  if (statusCode >= 400) {
    return <Badge tone="danger" icon="close" label={label} />;
  }
  if (statusCode >= 300) {
    return <Badge tone="accent" icon="arrow-right-bottom" label={label} />;
  }
  // Not green: a trap answers 200 too, and green beside its warning would read as approval.
  return <Badge tone="neutral" icon="check" label={label} />;
}
