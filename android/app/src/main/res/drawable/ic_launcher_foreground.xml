<vector xmlns:android="http://schemas.android.com/apk/res/android"
  android:width="108dp"
  android:height="108dp"
  android:viewportWidth="108"
  android:viewportHeight="108">
  <group android:translateX="0" android:translateY="0">
    <path
      android:pathData="M32,58L62,28M46,80L76,50"
      android:strokeColor="#2DD4BF"
      android:strokeLineCap="round"
      android:strokeWidth="8" />
    <path android:fillColor="#F1F5F9" android:pathData="M48,54a6,6 0,1 0,12 0a6,6 0,1 0,-12 0z" />
  </group>
</vector>
