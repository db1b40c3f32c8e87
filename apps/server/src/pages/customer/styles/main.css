@import './base.css';
@import './controls.css';
@import './layout.css';
@import './viewer.css';
@import './sections.css';
@import './options.css';
@import './dialogs.css';
