import { registerRootComponent } from 'expo';

// This document is loaded twice: as the page, and in the page's frame as the app. Each loads only its own code.
if (window.frameElement && window.parent.preview) {
  void import('./preview/frame/startApp').then(({ startApp }) => registerRootComponent(startApp()));
} else {
  void import('./preview/page/showPage').then(({ showPage }) => showPage());
}
