/** The URL that a widget tap opens. PayWidgetViews.kt declares the same value. */
export const HOME_URL = 'fenfall://home';
