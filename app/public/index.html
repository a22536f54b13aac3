<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover" />
    <meta name="theme-color" content="#F5F4F6" media="(prefers-color-scheme: light)" />
    <meta name="theme-color" content="#0D0B0E" media="(prefers-color-scheme: dark)" />
    <title>%WEB_TITLE%</title>
    <link rel="manifest" href="/app/manifest.webmanifest" />
    <link rel="icon" href="/app/icons/icon-192.png" />
    <link rel="apple-touch-icon" href="/app/icons/maskable-512.png" />
    <style>
      html,
      body,
      #root {
        height: 100%;
      }
      body {
        margin: 0;
        overflow: hidden;
        background: #f5f4f6;
      }
      #root {
        display: flex;
      }
      #first-screen:not([hidden]) {
        position: fixed;
        inset: 0;
        display: flex;
      }
      #first-screen[aria-busy='true'] {
        cursor: progress;
      }
      #first-screen[aria-busy='true'] button {
        animation: waiting 700ms infinite alternate;
      }
      @keyframes waiting {
        to {
          opacity: 0.45;
        }
      }
      @media (prefers-color-scheme: dark) {
        body {
          background: #0d0b0e;
        }
      }
    </style>
  </head>
  <body>
    <noscript>Leave Claims needs JavaScript.</noscript>
    <div id="root"></div>
    <!-- The build renders the sign-in screen here. `data-except` lists the screens that open without a sign-in. -->
    <div id="first-screen" hidden data-except="activate privacy setup forgot-password"></div>
  </body>
</html>
