import { activateLanguage } from '@/i18n/i18n';

activateLanguage('en');
