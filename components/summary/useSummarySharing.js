import { Figtree_400Regular } from '@expo-google-fonts/figtree/400Regular';
import { Figtree_600SemiBold } from '@expo-google-fonts/figtree/600SemiBold';
import { Fraunces_500Medium } from '@expo-google-fonts/fraunces/500Medium';
import { useMutation } from '@tanstack/react-query';
import { useServices } from '../../contexts/ServicesContext.js';
import { getSummary } from '../../database/summaryRepository.js';
import { getPageFormat } from '../../domain/summary.js';
import { renderSummaryHtml } from './document/summaryHtml.js';

/** A mutation of { today, weekCount, recordIds } that prints the PDF and opens the share sheet. */
export function useSummarySharing() {
  const { databaseConnection, documents, locale } = useServices();
  return useMutation({
    async mutationFn(options) {
      const summary = await getSummary(await databaseConnection.getDatabase(), options);
      const page = getPageFormat(locale.getRegionCode());
      const fontUrls = {
        heading: await documents.getFontUrl(Fraunces_500Medium),
        regular: await documents.getFontUrl(Figtree_400Regular),
        semibold: await documents.getFontUrl(Figtree_600SemiBold),
      };
      await documents.sharePdf({
        fileName: `stillpaw-summary-${options.today}.pdf`,
        html: renderSummaryHtml(summary, { page, fontUrls }),
        page,
      });
    },
  });
}
