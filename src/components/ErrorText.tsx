import { Text } from './Text';
import { useAnnouncement } from './useAnnouncement';

export function ErrorText({ children }: { children: string }) {
  useAnnouncement(children);
  return (
    <Text variant="caption" ink="red" role="alert">
      {children}
    </Text>
  );
}
