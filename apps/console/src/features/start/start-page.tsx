import CheckIcon from '@mui/icons-material/Check';
import Box from '@mui/material/Box';
import Button from '@mui/material/Button';
import LinearProgress from '@mui/material/LinearProgress';
import Stack from '@mui/material/Stack';
import Typography from '@mui/material/Typography';
import type { ReactElement } from 'react';
import { Link } from 'react-router-dom';
import { Arch, Loaded, Page, Status, useFormats, useText, type TextKey } from '../../kit';
import { PhoneCode } from './phone-code';
import { countDone, STEPS, useProgress, type Progress, type Step } from './progress';

/** Where each step is done, the quickest way first. */
const LINKS: Record<Step, [TextKey, string][]> = {
  products: [
    ['start.importProducts', '/import?kind=products'],
    ['products.add', '/products/new'],
  ],
  customers: [
    ['start.importCustomers', '/import?kind=customers'],
    ['customers.add', '/customers/new'],
  ],
  salesman: [['start.addSalesman', '/users/new']],
  route: [['start.openRoutes', '/routes']],
  phone: [],
  order: [['start.openOrders', '/orders']],
};

const STEP = { display: 'flex', gap: 2, py: 2, borderBottom: 1, borderColor: 'divider' };

function StepRow({ step, progress }: { step: Step; progress: Progress }): ReactElement {
  const t = useText();
  const formats = useFormats();
  const done = progress[step];
  const isNext = STEPS.find((one) => !progress[one]) === step;
  return (
    <Box component="li" sx={STEP}>
      <Arch widthPx={44} filled={isNext}>
        {done ? <CheckIcon /> : formats.number(STEPS.indexOf(step) + 1)}
      </Arch>
      <Stack direction="row" sx={{ flex: 1, flexWrap: 'wrap', alignItems: 'center', gap: 1 }}>
        <Box sx={{ flex: '1 1 300px' }}>
          <Stack direction="row" sx={{ gap: 1, alignItems: 'center' }}>
            <Typography variant="h2">{t(`start.${step}`)}</Typography>
            {done && <Status tone="good" label={t('start.done')} />}
          </Stack>
          <Typography variant="body2" sx={{ color: 'text.secondary' }}>
            {t(`start.${step}Hint`)}
          </Typography>
        </Box>
        {LINKS[step].map(([label, path], index) => (
          <Button
            key={path}
            component={Link}
            to={path}
            variant={isNext && index === 0 ? 'contained' : 'outlined'}
          >
            {t(label)}
          </Button>
        ))}
        {step === 'phone' && <PhoneCode />}
      </Stack>
    </Box>
  );
}

function Checklist({ progress }: { progress: Progress }): ReactElement {
  const t = useText();
  const { number } = useFormats();
  const done = countDone(progress);
  const summary = t('start.progress', { done: number(done), all: number(STEPS.length) });
  return (
    <Box sx={{ maxWidth: 920 }}>
      <Typography variant="body2" sx={{ mb: 0.5 }}>
        {summary}
      </Typography>
      <LinearProgress
        variant="determinate"
        value={(100 * done) / STEPS.length}
        aria-label={summary}
      />
      <Box component="ol" sx={{ listStyle: 'none', p: 0 }}>
        {STEPS.map((step) => (
          <StepRow key={step} step={step} progress={progress} />
        ))}
      </Box>
      <Typography variant="body2" sx={{ color: 'text.secondary' }}>
        {t('start.later')}{' '}
        <Button size="small" component={Link} to="/company">
          {t('company.title')}
        </Button>
      </Typography>
    </Box>
  );
}

export default function StartPage(): ReactElement {
  const t = useText();
  return (
    <Page title={t('start.title')}>
      <Loaded query={useProgress()}>{(progress) => <Checklist progress={progress} />}</Loaded>
    </Page>
  );
}
