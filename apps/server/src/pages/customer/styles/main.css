* {
  box-sizing: border-box;
}
