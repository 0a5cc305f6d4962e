import { useServices } from '../../context/services';
import { LARGEST_FILE_MB } from '../../rules/documents';
import type { FileProblem } from '../../store/thunks/documents';
import { Notice } from '../ui';

const MESSAGES: Record<FileProblem, string> = {
  refused:
    'Almaway needs the camera to photograph a letter, and the picture stays on this phone. Allow it in settings, or carry on without it.',
  failed: 'That could not be opened. Try again, or choose another way.',
  tooLarge: `That file is over ${LARGEST_FILE_MB} MB. Choose a smaller copy.`,
  unsupported:
    'The vault can show PDFs and pictures (JPEG, PNG, HEIC or WebP). Save it as one of those first.',
  notCopied:
    'The file could not be copied. The phone may be full, or the file may have been moved.',
};

export function FileProblemNotice({ problem }: { problem: FileProblem }) {
  const { links } = useServices();
  return (
    <Notice
      action={
        problem === 'refused' ? { label: 'Open settings', onPress: links.openSettings } : null
      }>
      {MESSAGES[problem]}
    </Notice>
  );
}
