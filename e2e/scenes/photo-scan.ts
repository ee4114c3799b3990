import { getButton } from '../support/app';

async function openCropStep(page, t, faults = '') {
  await page.goto(`/photo-scan?faults=${faults}`);
  await getButton(page, t('photoScan:pick.camera')).click();
  await page.getByTestId('crop-handle:top-left').waitFor();
}

async function startRecognition(page, t, faults) {
  await openCropStep(page, t, faults);
  await getButton(page, t('photoScan:crop.recognize')).click();
}

export default {
  start: async (page, t) => {
    await page.goto('/photo-scan');
    await page.getByText(t('photoScan:start.title')).waitFor();
  },
  denied: async (page, t) => {
    await page.goto('/photo-scan?faults=cameraDenied');
    await page.getByText(t('photoScan:denied.camera')).waitFor();
  },
  crop: openCropStep,
  recognizing: async (page, t) => {
    await startRecognition(page, t, 'recognitionPending');
    await page.getByText(t('photoScan:crop.recognizing')).waitFor();
  },
  'no-text': async (page, t) => {
    await startRecognition(page, t, 'recognitionEmpty');
    await page.getByText(t('photoScan:crop.noText')).waitFor();
  },
  review: async (page, t) => {
    await startRecognition(page, t);
    await page.getByLabel(t('photoScan:review.label')).waitFor();
  },
};
