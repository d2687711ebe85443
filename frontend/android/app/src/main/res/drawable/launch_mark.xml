<!-- Written by `npm run generate:icons`. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="288dp" android:height="288dp"
    android:viewportWidth="288" android:viewportHeight="288">
    <group android:translateX="88" android:translateY="88"
        android:scaleX="1.12" android:scaleY="1.12">
        <path android:fillColor="@color/primary" android:fillAlpha="0.18"
            android:pathData="M50 0C77.614235 0 100 22.385763 100 50C100 77.614235 77.614235 100 50 100C22.385765 100 0 77.614235 0 50C0 22.385765 22.385763 0 50 0Z" />
        <path android:fillColor="@color/primary" android:fillAlpha="0.45"
            android:pathData="M99.437607 42.475815C99.807991 44.929943 100 47.442551 100 50C100 77.614235 77.614235 100 50 100C22.385765 100 0 77.614235 0 50C0 49.550591 0.0059291357 49.102566 0.017713452 48.655998Q12.968856 55.229374 25.919998 47Q40.32 37.849998 54.719997 47Q69.119995 56.150002 83.519997 47Q91.478798 41.942844 99.437607 42.475815Z" />
        <path android:fillColor="@color/primary" android:fillAlpha="1"
            android:pathData="M99.895767 53.2547C98.218964 79.351974 76.520782 100 50 100C22.385765 100 0 77.614235 0 50C0 48.694302 0.05004853 47.400295 0.14833185 46.119789Q10.154164 43.642124 20.16 50Q34.559998 59.150002 48.959999 50Q63.360001 40.849998 77.759995 50Q88.827881 57.032719 99.895767 53.2547Z" />
    </group>
</vector>
