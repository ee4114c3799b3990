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
  'photo-scan': async (page, t) => {
    await page.goto('/photo-scan');
    await page.getByText(t('photoScan:start.title')).waitFor();
  },
  'photo-scan-denied': async (page, t) => {
    await page.goto('/photo-scan?faults=cameraDenied');
    await page.getByText(t('photoScan:denied.camera')).waitFor();
  },
  'photo-scan-crop': openCropStep,
  'photo-scan-recognizing': async (page, t) => {
    await startRecognition(page, t, 'recognitionPending');
    await page.getByText(t('photoScan:crop.recognizing')).waitFor();
  },
  'photo-scan-no-text': async (page, t) => {
    await startRecognition(page, t, 'recognitionEmpty');
    await page.getByText(t('photoScan:crop.noText')).waitFor();
  },
  'photo-scan-review': async (page, t) => {
    await startRecognition(page, t);
    await page.getByLabel(t('photoScan:review.label')).waitFor();
  },
};
