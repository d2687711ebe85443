.notification {
  position: fixed;
  inset: 44px 8px auto;
  z-index: 3;
  display: grid;
  grid-template-columns: 38px 1fr;
  gap: 1px 12px;
  padding: 14px;
  border: 0;
  border-radius: 22px;
  background: #33393c;
  box-shadow: 0 8px 28px #0005;
  color: #fff;
  font:
    14px Pretendard-Regular,
    sans-serif;
  text-align: start;
  cursor: pointer;

  img {
    grid-row: span 2;
    align-self: center;
    width: 38px;
  }

  strong {
    font:
      15px Pretendard-SemiBold,
      sans-serif;
  }

  @media (prefers-reduced-motion: no-preference) {
    transition: translate 260ms ease-out;

    @starting-style {
      translate: 0 -120px;
    }
  }
}
