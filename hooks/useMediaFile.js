import { skipToken, useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useServices } from '../contexts/ServicesContext.js';
import { getMediaPath } from '../domain/media.js';
import { useIsOnline } from './useIsOnline.js';
import { REGISTRATION_KEY } from './usePremium.js';

// Every query with this key prefix is read again after a download or a removal.
const FILES_QUERY_KEY = ['mediaFiles'];
const PREMIUM_REQUIRED_STATUS = 403;

const getDownloadQueryKey = (mediaId) => ['mediaDownload', mediaId];

function getStatus({ uri, downloadQuery }) {
  if (uri) {
    return 'downloaded';
  }
  if (downloadQuery.isFetching) {
    return 'downloading';
  }
  return downloadQuery.isError ? 'failed' : 'notDownloaded';
}

/** Clears the error of a failed download on mount and when connectivity returns. */
function useDownloadErrorReset(mediaId) {
  const queryClient = useQueryClient();
  const isOnline = useIsOnline();
  useEffect(() => {
    if (isOnline) {
      queryClient.resetQueries({ queryKey: getDownloadQueryKey(mediaId), fetchStatus: 'idle' });
    }
  }, [queryClient, mediaId, isOnline]);
}

/**
 * The state of one media file, shared by every caller with the same mediaId. `status` is
 * 'notDownloaded', 'downloading' (with `progress` in [0, 1]), 'downloaded' or 'failed'.
 * isLoading is true until the first look-up ends. A download continues after its caller unmounts.
 */
export function useMediaFile(mediaId) {
  const { apiClient, mediaCache } = useServices();
  const queryClient = useQueryClient();
  const progressQueryKey = ['mediaProgress', mediaId];
  const setProgress = (fraction) => queryClient.setQueryData(progressQueryKey, fraction);
  const refreshFiles = () => queryClient.invalidateQueries({ queryKey: FILES_QUERY_KEY });
  useDownloadErrorReset(mediaId);

  async function requestFile() {
    setProgress(0);
    return mediaCache.downloadFile({
      mediaId,
      url: apiClient.getAbsoluteUrl(getMediaPath(mediaId)),
      headers: await apiClient.getAuthHeaders('optional'),
      onProgress: setProgress,
    });
  }

  async function requestFileWithRetry() {
    try {
      return await requestFile();
    } catch (error) {
      if (error.status !== PREMIUM_REQUIRED_STATUS) {
        throw error;
      }
      // The server has dropped the token or detached the purchase. A registration restores both.
      await queryClient.invalidateQueries({ queryKey: REGISTRATION_KEY });
      return requestFile();
    }
  }

  // The download is a query and not a mutation, so that concurrent callers share one request.
  const downloadOptions = {
    queryKey: getDownloadQueryKey(mediaId),
    queryFn: () => requestFileWithRetry().finally(refreshFiles),
    staleTime: 0,
    gcTime: 0,
  };
  // The system can evict a cached file at any time, so a look-up is never reused.
  const lookupOptions = {
    queryKey: [...FILES_QUERY_KEY, mediaId],
    queryFn: () => mediaCache.getFileUri(mediaId),
    staleTime: 0,
  };

  const { data: uri = null, isPending: isLoading } = useQuery(lookupOptions);
  const { data: progress = 0 } = useQuery({ queryKey: progressQueryKey, queryFn: skipToken });
  const downloadQuery = useQuery({ ...downloadOptions, enabled: false });
  const removeMutation = useMutation({
    mutationFn: () => mediaCache.removeFile(mediaId),
    onSettled: refreshFiles,
  });

  /** Downloads the file unless it is cached. Resolves to its URI, or to null after a failure. */
  async function downloadFile() {
    try {
      const cachedUri = await queryClient.fetchQuery(lookupOptions);
      return cachedUri ?? (await queryClient.fetchQuery(downloadOptions));
    } catch {
      // `status` reports the failure.
      return null;
    }
  }

  return {
    status: getStatus({ uri, downloadQuery }),
    isLoading,
    progress,
    downloadFile,
    removeFile: () => removeMutation.mutate(),
    hasRemoveError: removeMutation.isError,
  };
}
