@font-face {
  font-family: Poppins-Regular;
  src: url('../../src/assets/fonts/Poppins-Regular.ttf');
}

@font-face {
  font-family: Poppins-Medium;
  src: url('../../src/assets/fonts/Poppins-Medium.ttf');
}

@font-face {
  font-family: Poppins-SemiBold;
  src: url('../../src/assets/fonts/Poppins-SemiBold.ttf');
}

@font-face {
  font-family: Poppins-Bold;
  src: url('../../src/assets/fonts/Poppins-Bold.ttf');
}

@font-face {
  font-family: MaterialDesignIcons;
  src: url('@react-native-vector-icons/material-design-icons/fonts/MaterialDesignIcons.ttf');
}

html,
body,
#root {
  height: 100%;
}

html {
  background: #1f2937;
}

/* Containment keeps fixed-position modals inside the phone-wide column. */
body {
  contain: strict;
  margin: 0 auto;
  max-width: 430px;
}

#root {
  display: flex;
  flex-direction: column;
}

/* A phone draws neither scroll bars nor a focus ring around a text input. */
* {
  scrollbar-width: none;
}

input:focus,
textarea:focus {
  outline: none;
}

.web-view {
  background: #fff;
  border: 0;
  flex: 1;
}

.time-picker {
  align-self: center;
  background: none;
  border: 0;
  font: 32px Poppins-SemiBold;
  padding: 24px 0;
}

/* After a few seconds the banner shrinks to a pressable chip at the top edge. */
@keyframes collapse {
  to {
    top: 0;
    transform: scale(0.14);
  }
}

.notification {
  animation: collapse 0.2s 6s forwards;
  background: #2b303b;
  border-radius: 22px;
  box-shadow: 0 8px 24px #0006;
  display: flex;
  inset: calc(env(safe-area-inset-top) + 8px) 8px auto;
  position: fixed;
  transform-origin: top;
  z-index: 10000;
}

.notification button {
  background: none;
  border: 0;
  color: #fafafa;
  cursor: pointer;
}

.notification-content {
  align-items: center;
  display: flex;
  flex: 1;
  font: 13px/1.4 Poppins-Regular;
  gap: 12px;
  padding: 12px 0 12px 12px;
  text-align: left;
}

.notification-content img {
  border-radius: 9px;
  width: 38px;
}

.notification-content strong {
  display: block;
  font: 13px/1.4 Poppins-SemiBold;
}

.notification-dismiss {
  font-size: 20px;
  width: 44px;
}
