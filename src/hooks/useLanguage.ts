import {useEffect} from 'react';
import type {OwnProfile} from '../api/schema';
import {showErrorToast} from '../components/feedback/toast';
import {changeLanguage} from '../i18n';
import {useAppDispatch, useAppSelector} from '../store/hooks';
import {setLanguage} from '../store/preferencesSlice';

/** Applies the preferred language, which follows the account once setup is complete. */
export const useLanguageSync = (profile: OwnProfile | null): void => {
  const dispatch = useAppDispatch();
  const preferredLanguage = useAppSelector(state => state.preferences.language);
  const accountLanguage = profile?.isProfileComplete ? profile.language : null;

  useEffect(() => {
    if (accountLanguage) {
      dispatch(setLanguage(accountLanguage));
    }
  }, [accountLanguage, dispatch]);

  useEffect(() => {
    if (preferredLanguage) {
      changeLanguage(preferredLanguage).catch(showErrorToast);
    }
  }, [preferredLanguage]);
};
