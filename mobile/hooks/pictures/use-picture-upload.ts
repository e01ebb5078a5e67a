import { MINUTE_MS } from '@opinion-spectrum/contract';
import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';

import { errorMessage } from '@/lib/api/api-error';
import { accountApi } from '@/lib/api/client';
import { pickPicture } from '@/lib/pictures/pick-picture';

const UPLOAD_TIMEOUT_MS = 3 * MINUTE_MS;

export type PictureUpload = {
  choose: () => Promise<void>;
  isUploading: boolean;
  problem: string | null;
};

export function usePictureUpload(
  topicId: string,
  onUploaded: (fileId: string) => void,
): PictureUpload {
  const [problem, setProblem] = useState<string | null>(null);
  const { mutate, isPending } = useMutation({
    networkMode: 'always',
    mutationFn: (file: ArrayBuffer) =>
      accountApi('POST /editor/pictures', { query: { topicId }, file, timeout: UPLOAD_TIMEOUT_MS }),
    onSuccess: ({ fileId }) => onUploaded(fileId),
    onError: (error) => setProblem(errorMessage(error)),
  });

  async function choose(): Promise<void> {
    setProblem(null);
    const picked = await pickPicture();
    if (!picked) return;
    if ('file' in picked) mutate(picked.file);
    else setProblem(picked.problem);
  }

  return { choose, isUploading: isPending, problem };
}
