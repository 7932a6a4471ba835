const TOGGLE_CONTROLS =
  '[role=checkbox], [role=radio], [role=switch], [role=tab]';

/** react-native-web lets the space bar press buttons only. */
export const pressTogglesWithSpaceBar = (): void =>
  document.addEventListener('keydown', event => {
    const target = event.target as HTMLElement;
    if (
      event.key === ' ' &&
      !event.defaultPrevented &&
      target.matches(TOGGLE_CONTROLS)
    ) {
      event.preventDefault();
      if (!event.repeat) {
        target.click();
      }
    }
  });
